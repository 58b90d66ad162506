import { useQueryClient } from '@tanstack/react-query';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

import { StorageError } from './storage-error';
import { NewerSchemaError } from '../../infrastructure/database/migrate';
import type { EmptyStateProps } from '../../shared/components/empty-state';
import { MessageScreen } from '../../shared/components/message-screen';

interface ErrorScreenProps {
  error: Error;
  onRetry: () => void;
}

export function ErrorScreen({ error, onRetry }: ErrorScreenProps) {
  const queryClient = useQueryClient();
  useEffect(() => hideSplashScreen(), []);

  function retryWithEmptyCache() {
    queryClient.clear();
    onRetry();
  }

  return (
    <MessageScreen
      {...describeError(error)}
      action={{ label: 'Retry', onPress: retryWithEmptyCache }}
    />
  );
}

function describeError(error: Error): EmptyStateProps {
  if (error.cause instanceof NewerSchemaError) {
    return {
      icon: 'storage',
      title: 'This journal needs a newer Firsthand',
      message:
        'It was last opened by a later version. Update the app, then try again. Nothing has been changed.',
    };
  }
  if (error instanceof StorageError) {
    return {
      icon: 'storage',
      title: 'Your journal could not be opened',
      message:
        'Nothing has been changed or deleted. Check that the phone has free space, then try again.',
    };
  }
  return {
    icon: 'error',
    title: 'Something went wrong',
    message:
      'Firsthand could not show this screen. Your entries and drafts are still on this phone.',
  };
}
