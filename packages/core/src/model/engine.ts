export type ModelStatus =
  | 'available'
  /** The phone has a model, and it is turned off. */
  | 'disabled'
  /** The phone can never run the model. */
  | 'deviceNotEligible'
  | 'osTooOld'
  /** Android: the author can start the model's download. */
  | 'downloadable'
  /** The system is still downloading or preparing the model. */
  | 'notReady';

/** One property of a guided JSON response. */
export interface ResponseField {
  name: string;
  type: 'string' | 'integerArray';
}

export interface EngineRequest {
  /** Never holds the author's text. */
  instructions: string;
  prompt: string;
  /** The BCP 47 tag of the language of the response. */
  locale: string;
  maxOutputTokens: number;
  temperature: number;
  /** Requests a JSON object with these properties, in order. Needs `supportsGuidedOutput`. */
  fields?: readonly ResponseField[];
  /** Receives the cumulative response text. */
  onText?: (text: string) => void;
}

export interface EngineResponse {
  text: string;
  /** True when the engine reports that it stopped at `maxOutputTokens`. */
  isTruncated: boolean;
}

export interface EngineCapabilities {
  /** Tokens for the instructions, schema, prompt and response together. */
  contextSize: number;
  supportsGuidedOutput: boolean;
  supportsTranslation: boolean;
}

/** A text generator with no knowledge of memos. Rejects with `ModelError`. */
export interface Engine {
  getStatus(): Promise<ModelStatus>;
  downloadModel(): Promise<void>;
  getCapabilities(): Promise<EngineCapabilities>;
  /** Resolves to null where the platform has no token counter. */
  countTokens(text: string): Promise<number | null>;
  generateResponse(request: EngineRequest): Promise<EngineResponse>;
  /** Rejects the running `generateResponse` with code `cancelled`. */
  cancel(): void;
}
