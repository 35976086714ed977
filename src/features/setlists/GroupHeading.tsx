import type { ReactElement } from 'react';
import { Text } from '@/components/Text';

export function GroupHeading({ title }: { title: string }): ReactElement {
  return (
    <Text role="heading" aria-level={2} variant="eyebrow" color="muted" className="px-1 pt-3">
      {title}
    </Text>
  );
}
