import type { ParsedRouteFile } from '../parsed-route-file';

export type XmlAttributes = Partial<Record<string, string>>;

/** Collects one file's track from XML events. Element names come without their namespace prefix. */
export interface XmlTrackReader {
  openElement: (name: string, attributes: XmlAttributes) => void;
  /** `text` is only meaningful for an element without child elements. */
  closeElement: (name: string, text: string, parentName: string | undefined) => void;
  getResult: () => Omit<ParsedRouteFile, 'isIncomplete'>;
}
