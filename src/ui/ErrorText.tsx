import type { ReactElement } from 'react';
import { Text } from './Text';
import { useColors } from './theme/theme';
import { useAnnouncement } from './useAnnouncement';

/** The validation error of the control above it. */
export function ErrorText({ message }: { message: string }): ReactElement {
  const colors = useColors();
  useAnnouncement(message);
  return (
    <Text role="alert" variant="label" weight="500" color={colors.error}>
      {message}
    </Text>
  );
}
