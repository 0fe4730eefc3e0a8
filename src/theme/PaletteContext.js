import { createContext, useContext } from 'react';
import { PALETTES } from './Palettes.js';

const PaletteContext = createContext(PALETTES.light);

export const PaletteProvider = ({ colorScheme, children }) => (
  <PaletteContext value={PALETTES[colorScheme]}>{children}</PaletteContext>
);

export const usePalette = () => useContext(PaletteContext);
