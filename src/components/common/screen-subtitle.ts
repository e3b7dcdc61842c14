import { createContext } from 'react';

/** A line beneath the title of every `ScreenHeader` within the provider. */
export const ScreenSubtitleContext = createContext<string | undefined>(undefined);
