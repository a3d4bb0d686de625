import type { ComponentProps } from 'react';
import type { Button } from '../ui/Button';

/** Shared by the buttons that act on one page. */
export interface PageButtonProps extends Pick<ComponentProps<typeof Button>, 'variant' | 'style'> {
  pageId: string;
}
