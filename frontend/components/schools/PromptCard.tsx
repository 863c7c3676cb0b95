import type { ReactElement, ReactNode } from 'react';

import { Button, Card, Text } from '@/components/ui';

interface PromptCardProps {
  title: string;
  message: string;
  actionLabel: string;
  onPress: () => void;
  /** Shown under the action. */
  children?: ReactNode;
}

/** Asks an admin for a step that the school still lacks. */
export function PromptCard({
  title,
  message,
  actionLabel,
  onPress,
  children,
}: PromptCardProps): ReactElement {
  return (
    <Card shape="row" outline="warning" className="gap-1">
      <Text variant="row">{title}</Text>
      <Text variant="secondary">{message}</Text>
      <Button isCompact label={actionLabel} className="mt-2" onPress={onPress} />
      {children}
    </Card>
  );
}
