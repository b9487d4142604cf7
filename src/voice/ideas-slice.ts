import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface IdeasState {
  status: 'loading' | 'loaded' | 'failed';
  lines: string[];
}

const initialState: IdeasState = { status: 'loading', lines: [] };

export const ideasSlice = createSlice({
  name: 'ideas',
  initialState,
  reducers: {
    ideasRequested: () => initialState,
    ideasLoaded: (_state, action: PayloadAction<string[]>): IdeasState => ({
      status: 'loaded',
      lines: action.payload,
    }),
    ideasFailed: (): IdeasState => ({ status: 'failed', lines: [] }),
  },
  selectors: {
    selectIdeas: state => state,
  },
});

export const { ideasRequested, ideasLoaded, ideasFailed } = ideasSlice.actions;
export const { selectIdeas } = ideasSlice.selectors;
