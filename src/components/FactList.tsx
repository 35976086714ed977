import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { Text } from './Text';

export type Fact = [label: string, value: string | number | null];

/** Labelled values. The empty ones are left out. */
export function FactList({ facts }: { facts: Fact[] }): ReactElement | null {
  const statedFacts = facts.filter(([, value]) => value);
  if (statedFacts.length === 0) return null;
  return (
    <Card className="flex-row flex-wrap gap-x-8 gap-y-3">
      {statedFacts.map(([label, value]) => (
        <View key={label} className="max-w-full">
          <Text variant="caption" color="muted">
            {label}
          </Text>
          <Text selectable>{value}</Text>
        </View>
      ))}
    </Card>
  );
}
