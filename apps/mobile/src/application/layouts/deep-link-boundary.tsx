import { Fragment, useState, type ReactNode } from 'react';

import { useDeepLinkListener } from '../../shared/hooks/use-deep-link-listener';

interface DeepLinkBoundaryProps {
  routeName: string;
  children: ReactNode;
}

/**
 * Remounts `children` when a link to `routeName` arrives. The router reuses a screen that is already
 * open, and a check-in would keep the date on which it first opened.
 */
export function DeepLinkBoundary({ routeName, children }: DeepLinkBoundaryProps) {
  const [linkCount, setLinkCount] = useState(0);
  useDeepLinkListener((url) => {
    if (url.endsWith(`://${routeName}`)) setLinkCount((count) => count + 1);
  });
  return <Fragment key={linkCount}>{children}</Fragment>;
}
