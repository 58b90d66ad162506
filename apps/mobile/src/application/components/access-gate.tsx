import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { getPaywallPath } from '../navigation';

interface AccessGateProps {
  isLocked: boolean;
  /** The guarded screen's own path, which a purchase continues to. */
  path: string;
  children: ReactNode;
}

/**
 * Sends a deep link to a locked screen to the paywall. A screen that was admitted stays open, so
 * that its form can still save after a lapse or after its date leaves the history window.
 */
export function AccessGate({ isLocked, path, children }: AccessGateProps) {
  const [admittedPath, setAdmittedPath] = useState<string>();
  if (!isLocked && admittedPath !== path) setAdmittedPath(path);
  return isLocked && admittedPath !== path ? <Redirect href={getPaywallPath(path)} /> : children;
}
