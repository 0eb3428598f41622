import { MODEL_FILES } from '@keepsake/protocol/models';
import { SIGNED_LEVELS, type Pixels } from '../models/pixels.ts';
import { squeeze } from '../models/resize.ts';
import type { RunModel } from '../models/runner.ts';

const PICTURE_SIDE = MODEL_FILES['siglip-pictures.tflite'].input[1]!;
const TOKENS = MODEL_FILES['siglip-words.tflite'].input[0]!;
/** The token that ends a text, and pads it. */
const END = 1;

export type Tokenise = (text: string) => number[];

export async function loadTokeniser(json: string): Promise<Tokenise> {
  const { Tokenizer } = await import('@huggingface/tokenizers');
  const rules = JSON.parse(json) as { normalizer: { normalizers: { type: string }[] } };
  // SentencePiece's own table is NFKC but for control characters, and needs a segmenter that Hermes lacks.
  rules.normalizer.normalizers = rules.normalizer.normalizers.map((step) =>
    step.type === 'Precompiled' ? { type: 'NFKC' } : step,
  );
  const tokenizer = new Tokenizer(rules, {});
  return (text) => tokenizer.encode(text, { add_special_tokens: false }).ids;
}

function unit(vector: Float32Array): Float32Array {
  const length = Math.hypot(...vector);
  return vector.map((value) => value / length);
}

export async function embedPicture(run: RunModel, pixels: Pixels): Promise<Float32Array> {
  const input = squeeze(pixels, PICTURE_SIDE, SIGNED_LEVELS);
  return unit((await run('siglip-pictures.tflite', input))[0]!);
}

export async function embedText(
  run: RunModel,
  tokenise: Tokenise,
  text: string,
): Promise<Float32Array> {
  const ids = new Int32Array(TOKENS).fill(END);
  ids.set(tokenise(text).slice(0, TOKENS - 1));
  const [words] = await run('siglip-words.tflite', ids);
  return unit((await run('siglip-text.tflite', words!))[0]!);
}

/** The model learnt from captions, and matches one better than a bare word. */
export function asCaption(words: string): string {
  return `a photo of ${words}`;
}
