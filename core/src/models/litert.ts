import { MODEL_FILES, type ModelFile, type ModelName } from '@keepsake/protocol/models';
import type { ModelInput, ModelPort } from '../ports/models.ts';

interface Tensor {
  toTypedArray(): ArrayLike<number>;
  delete(): void;
}

interface Model<T> {
  run(inputs: T[]): Promise<T[]>;
}

/** The part of `@litertjs/core` that is used. Only a host's worker imports that library. */
interface LiteRt<T> {
  loadLiteRt(path: string): Promise<unknown>;
  loadAndCompile(model: Uint8Array, options: { accelerator: 'wasm' }): Promise<Model<T>>;
  Tensor: new (data: ModelInput, shape: number[]) => T;
}

export interface LiteRtBuild {
  /** The `ModuleFactory` that the build's script defines. */
  factory: unknown;
  wasmBinary: Uint8Array;
}

/** Starts LiteRT.js in a worker that has nothing else to do, since it takes over some globals. */
export async function startLiteRt<T extends Tensor>(
  liteRt: LiteRt<T>,
  { factory, wasmBinary }: LiteRtBuild,
  read: (name: ModelName) => Promise<Uint8Array>,
): Promise<ModelPort['run']> {
  const ignore = (): void => undefined;
  // Its loader wants a classic worker's `importScripts`, and then finds the script's work in these.
  Object.assign(globalThis, {
    importScripts: ignore,
    ModuleFactory: factory,
    Module: { wasmBinary, print: ignore, printErr: ignore },
  });
  // It warns where there is no GPU, which is not used anyway.
  Object.assign(Reflect.get(globalThis, 'console') as object, { warn: ignore });
  await liteRt.loadLiteRt('loaded.js');
  const models = new Map<ModelName, Model<T>>();

  return async (name, input) => {
    const model =
      models.get(name) ?? (await liteRt.loadAndCompile(await read(name), { accelerator: 'wasm' }));
    models.set(name, model);
    const file: ModelFile = MODEL_FILES[name];
    const tensors = [new liteRt.Tensor(input, file.input!)];
    try {
      tensors.push(...(await model.run([...tensors])));
      return tensors.slice(1).map((output) => new Float32Array(output.toTypedArray()));
    } finally {
      for (const tensor of tensors) tensor.delete();
    }
  };
}
