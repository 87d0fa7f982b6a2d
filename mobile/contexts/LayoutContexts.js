import { createContext } from 'react';

/** Inside a `ScrollArea`: a function that scrolls a host view into sight. */
export const RevealViewContext = createContext(null);

/** Inside a `BottomSheet`: `{ requestDismiss, setHasUnsavedInput }`. */
export const SheetContext = createContext(null);

/** Inside a `SheetHost`: `{ topSheetId, registerSheet }`. */
export const SheetHostContext = createContext(null);
