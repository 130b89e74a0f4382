import type { ParsedRouteFile } from '../parsed-route-file';

export type XmlAttributes = Partial<Record<string, string>>;

export type TextHandler = (text: string) => void;

/** Collects one file's track from XML events. Element names come without their namespace prefix. */
export interface XmlTrackReader {
  /** Returns the handler of the element's text, or null if that text is not needed. */
  openElement: (name: string, attributes: XmlAttributes) => TextHandler | null;
  /** Called for the elements that have no text handler. */
  closeElement?: (name: string) => void;
  getResult: () => Omit<ParsedRouteFile, 'isIncomplete'>;
}
