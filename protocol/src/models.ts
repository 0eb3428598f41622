import { z } from 'zod';
import * as field from './fields.ts';
import { route } from './route.ts';

export interface Pin {
  bytes: number;
  sha256: string;
}

/** Where a publisher keeps a file. The pin is of the file once it is unpacked. */
export interface ModelSource extends Pin {
  url: string;
  licence: string;
}

const SIGLIP =
  'https://huggingface.co/google/siglip-base-patch16-224/resolve/7fd15f0689c79d79e38b1c2e2e2370a7bf2761ed';

export const MODEL_SOURCES = {
  'siglip.safetensors': {
    url: `${SIGLIP}/model.safetensors`,
    licence: 'Apache-2.0',
    bytes: 812672320,
    sha256: '2c63cb7d1f2e95ba501893cbb8faeb4ea9a3af295498d35097126228659c2af8',
  },
  'tokenizer.json': {
    url: `${SIGLIP}/tokenizer.json`,
    licence: 'Apache-2.0',
    bytes: 2399357,
    sha256: 'c6e405cb7c670d56636a9402c81023a55bc6c3c53d89cf02b92f5c5005bfe920',
  },
  'face_detection_full_range.tflite': {
    url: 'https://storage.googleapis.com/mediapipe-assets/face_detection_full_range.tflite?generation=1661875742733283',
    licence: 'Apache-2.0',
    bytes: 1083984,
    sha256: '99bf9494d84f50acc6617d89873f71bf6635a841ea699c17cb3377f9507cfec3',
  },
  'dlib_face_recognition_resnet_model_v1.dat': {
    url: 'https://github.com/davisking/dlib-models/raw/master/dlib_face_recognition_resnet_model_v1.dat.bz2',
    licence: 'Public domain',
    bytes: 22466066,
    sha256: '55533b28a95800a551ba546ba62fe69625c7e95a7061c338adffead08719da30',
  },
} satisfies Record<string, ModelSource>;

export type SourceName = keyof typeof MODEL_SOURCES;

export interface ModelFile extends Pin {
  source: SourceName;
  /** The shape of its one input. Pictures are RGB. */
  input?: number[];
}

/** What devices download from their server. They accept no other bytes under these names. */
export const MODEL_FILES = {
  /** A picture from -1 to 1, squeezed into the square. Gives its embedding, [1, 768]. */
  'siglip-pictures.tflite': {
    source: 'siglip.safetensors',
    input: [1, 224, 224, 3],
    bytes: 96687600,
    sha256: 'bc30f6194b729b0d4e3a16b3365e248e5141e3089e78acd0f75e1a0344fb97cf',
  },
  'siglip-tokenizer.json': {
    source: 'tokenizer.json',
    bytes: 2399357,
    sha256: 'c6e405cb7c670d56636a9402c81023a55bc6c3c53d89cf02b92f5c5005bfe920',
  },
  /** Token ids as int32. Gives the text tower's input. */
  'siglip-words.tflite': {
    source: 'siglip.safetensors',
    input: [64],
    bytes: 24705024,
    sha256: '1c542183427c3e699a4d76fa4a90d1e11f4e0a324d71bc972d9b63244059c43f',
  },
  /** Gives the text's embedding, [1, 768]. */
  'siglip-text.tflite': {
    source: 'siglip.safetensors',
    input: [64, 768],
    bytes: 87317744,
    sha256: '7734a75a0076b461a89ab8ee83f78deb310d04696f5b4a0a989849a1c6a29c85',
  },
  /** A picture from -1 to 1. Gives a box and six points, [1, 2304, 16], and logits, [1, 2304, 1]. */
  'blazeface.tflite': {
    source: 'face_detection_full_range.tflite',
    input: [1, 192, 192, 3],
    bytes: 1083984,
    sha256: '99bf9494d84f50acc6617d89873f71bf6635a841ea699c17cb3377f9507cfec3',
  },
  /** An upright face, less the mean colour, over 256. Gives its embedding, [1, 128]. */
  'dlib-faces.tflite': {
    source: 'dlib_face_recognition_resnet_model_v1.dat',
    input: [1, 150, 150, 3],
    bytes: 22447792,
    sha256: '77a82055e20f9c92499d3add2887035799c94620b8c6527c0b0e13cf31bd72e1',
  },
} satisfies Record<string, ModelFile>;

export type ModelName = keyof typeof MODEL_FILES;
export const MODEL_NAMES = Object.keys(MODEL_FILES) as ModelName[];

/** Files that work together. What a pack has indexed is indexed again when its `version` changes. */
export const MODEL_PACKS = {
  things: {
    version: 1,
    files: [
      'siglip-pictures.tflite',
      'siglip-tokenizer.json',
      'siglip-words.tflite',
      'siglip-text.tflite',
    ],
    dimensions: 768,
    /**
     * The least cosine of a match. OpenAI's CLIP would take 0.25, but SigLIP's cosines lie lower: by
     * its own scale and bias this is odds of 1 in 1,000 that the words are the picture's very caption.
     */
    threshold: 0.05,
  },
  faces: {
    version: 1,
    files: ['blazeface.tflite', 'dlib-faces.tflite'],
    dimensions: 128,
    /** The greatest distance between faces of one person, as in dlib's own clustering example. */
    threshold: 0.5,
  },
} satisfies Record<
  string,
  { version: number; files: ModelName[]; dimensions: number; threshold: number }
>;

export type PackName = keyof typeof MODEL_PACKS;
export const PACK_NAMES = Object.keys(MODEL_PACKS) as PackName[];

export const MODEL_PIECE_BYTES = 4 * 1024 * 1024;

export const listModels = route({
  method: 'GET',
  path: '/api/models',
  summary: "Lists the search models in the server's model folder",
  access: 'session',
  input: field.nothing,
  output: z.object({ names: z.array(z.string()) }),
});

export const readModel = route({
  method: 'POST',
  path: '/api/models/read',
  summary: 'Downloads up to 4 MiB of a search model',
  access: 'session',
  frame: 'reply',
  input: z.object({ name: z.enum(MODEL_NAMES), offset: field.count }),
  output: field.nothing,
});
