import { SymbolView, type SymbolViewProps } from 'expo-symbols';

/** Draws the Android symbol, since the app names none for a browser. */
export function PreviewSymbolView({ name, ...props }: SymbolViewProps) {
  return <SymbolView {...props} name={typeof name === 'string' ? name : { web: name.android }} />;
}
