import type { PreviewPage, PreviewPageOptions } from '../browser/previewPage';

export interface ScreenState extends Pick<
  PreviewPageOptions,
  'scenario' | 'platform' | 'today' | 'configureFakes'
> {
  /** The image's file name, in kebab case. */
  name: string;
  /** Goes from the scenario's first screen to the state, in either language. */
  navigate?: (app: PreviewPage) => Promise<void>;
  /** Otherwise an error in the page's console fails the capture. */
  isErrorExpected?: boolean;
  /** True when text lies outside the window on purpose, as in a swiped row. */
  isClippingExpected?: boolean;
}
