import type { ReactElement } from 'react';

import { Alert } from './alert';
import { Text } from './text';

export function ErrorText({ children }: { children: string }): ReactElement {
  return (
    <Alert message={children}>
      <Text variant="small" color="danger">
        {children}
      </Text>
    </Alert>
  );
}
