import type { ReactElement } from 'react';

import { BrandHeaderArea } from './BrandHeaderArea';

/** Keeps the gradient behind the status bar after a Hero has scrolled away. Render it last. */
export function StatusBarBackdrop(): ReactElement {
  return <BrandHeaderArea className="absolute inset-x-0 top-0" />;
}
