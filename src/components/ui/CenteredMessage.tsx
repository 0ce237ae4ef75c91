import type { ReactNode } from 'react';
import { Text } from './Text';

export interface CenteredMessageProps {
  title: string;
  message?: string;
}

/** A heading and its explanation. The parent sets the gap between them. */
export function CenteredMessage({ title, message }: CenteredMessageProps): ReactNode {
  return (
    <>
      <Text role="heading" variant="heading2" className="text-center">
        {title}
      </Text>
      {message ? (
        <Text color="onSurfaceVariant" className="text-center">
          {message}
        </Text>
      ) : null}
    </>
  );
}
