import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { getPaywallPath } from '../navigation';

interface AccessGateProps {
  isLocked: boolean;
  /** The guarded screen's own path, which a purchase continues to. */
  path: string;
  /** Keeps an admitted screen open when it becomes locked, so that its form can still save. */
  hasOpenForm?: boolean;
  children: ReactNode;
}

/** Replaces a locked screen with the paywall. */
export function AccessGate({ isLocked, path, hasOpenForm, children }: AccessGateProps) {
  const [admittedPath, setAdmittedPath] = useState<string>();
  if (!isLocked && admittedPath !== path) setAdmittedPath(path);
  const isAdmitted = !isLocked || (hasOpenForm && admittedPath === path);
  return isAdmitted ? children : <Redirect href={getPaywallPath(path)} />;
}
