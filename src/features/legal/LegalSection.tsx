import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';

interface LegalSectionProps {
  title: string;
  body?: string;
  children?: ReactNode;
}

export function LegalSection({ title, body, children }: LegalSectionProps): ReactElement {
  return (
    <View className="gap-1">
      <SectionHeader title={title} />
      {body ? (
        <Text selectable variant="reading" className="mb-2">
          {body}
        </Text>
      ) : null}
      {children}
    </View>
  );
}
