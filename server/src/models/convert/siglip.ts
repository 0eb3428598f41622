import { Graph, type Value, type Weights } from './graph.ts';
import type { Checkpoint } from './safetensors.ts';

/** The shape of `google/siglip-base-patch16-224`. */
const [WIDTH, HEADS, LAYERS, PATCH, SIDE, TOKENS] = [768, 12, 12, 16, 224, 64];
const HEAD_WIDTH = WIDTH / HEADS;
const EPSILON = 1e-6;
const GELU_SLOPE = 2 * Math.sqrt(2 / Math.PI);

interface Linear {
  weight: Weights;
  bias: Weights;
}

type Projections = [query: Linear, key: Linear, value: Linear, out: Linear];

/** The parts that the picture and text towers share. Values are laid out as [tokens, width]. */
class Tower {
  readonly graph: Graph;
  readonly read: Checkpoint;

  constructor(graph: Graph, checkpoint: Checkpoint, prefix: string) {
    this.graph = graph;
    this.read = (name) => checkpoint(`${prefix}.${name}`);
  }

  linear(name: string): Linear {
    return { weight: this.read(`${name}.weight`), bias: this.read(`${name}.bias`) };
  }

  project(x: Value, { weight, bias }: Linear): Value {
    return this.graph.dense(x, weight, bias, 'int8');
  }

  normalise(x: Value, name: string): Value {
    const { graph } = this;
    const { weight, bias } = this.linear(name);
    const centred = graph.combine('subtract', x, graph.rowMeans(x));
    const variance = graph.rowMeans(graph.combine('multiply', centred, centred));
    const inverse = graph.map('rsqrt', graph.combine('add', variance, graph.constant(EPSILON)));
    const unit = graph.combine('multiply', centred, inverse);
    const scaled = graph.combine('multiply', unit, graph.constant(weight));
    return graph.combine('add', scaled, graph.constant(bias));
  }

  attend(asking: Value, x: Value, [query, key, value, out]: Projections): Value {
    const { graph } = this;
    const byHead = (rows: Value, order: number[]): Value =>
      graph.transpose(graph.reshape(rows, [rows.shape[0]!, HEADS, HEAD_WIDTH]), order);
    const damping = graph.constant(1 / Math.sqrt(HEAD_WIDTH));
    const queries = graph.combine('multiply', this.project(asking, query), damping);
    const keys = byHead(this.project(x, key), [1, 2, 0]);
    const shares = graph.softmax(graph.matMul(byHead(queries, [1, 0, 2]), keys));
    const mixed = graph.matMul(shares, byHead(this.project(x, value), [1, 0, 2]));
    return this.project(graph.reshape(graph.transpose(mixed, [1, 0, 2]), asking.shape), out);
  }

  /** GELU's tanh form, written as a logistic, which every runtime has a fast kernel for. */
  gelu(x: Value): Value {
    const { graph } = this;
    const squared = graph.combine('multiply', x, x);
    const curved = graph.combine('multiply', squared, graph.constant(0.044715 * GELU_SLOPE));
    const slope = graph.combine('add', curved, graph.constant(GELU_SLOPE));
    return graph.combine('multiply', x, graph.map('logistic', graph.combine('multiply', x, slope)));
  }

  feedForward(x: Value, norm: string, mlp: string): Value {
    const wide = this.project(this.normalise(x, norm), this.linear(`${mlp}.fc1`));
    return this.graph.combine('add', x, this.project(this.gelu(wide), this.linear(`${mlp}.fc2`)));
  }

  /** With `pooled`, the last layer works out that one token alone. */
  encode(embedded: Value, pooled?: number): Value {
    const { graph } = this;
    const positions = graph.constant(this.read('embeddings.position_embedding.weight'));
    let x = graph.combine('add', embedded, positions);
    for (let index = 0; index < LAYERS; index++) {
      const layer = `encoder.layers.${index}`;
      const wanted = (rows: Value): Value =>
        pooled !== undefined && index === LAYERS - 1 ? graph.row(rows, pooled) : rows;
      const projections = ['q', 'k', 'v', 'out'].map((part) =>
        this.linear(`${layer}.self_attn.${part}_proj`),
      ) as Projections;
      const normal = this.normalise(x, `${layer}.layer_norm1`);
      x = graph.combine('add', wanted(x), this.attend(wanted(normal), normal, projections));
      x = this.feedForward(x, `${layer}.layer_norm2`, `${layer}.mlp`);
    }
    return x;
  }
}

function third({ data, shape }: Weights, index: number): Weights {
  const length = data.length / 3;
  const part = data.subarray(index * length, (index + 1) * length);
  return { data: part, shape: [WIDTH, ...shape.slice(1)] };
}

export function siglipPictures(checkpoint: Checkpoint): Uint8Array {
  const graph = new Graph('float32', [1, SIDE, SIDE, 3]);
  const tower = new Tower(graph, checkpoint, 'vision_model');
  const { weight, bias } = tower.linear('embeddings.patch_embedding');
  const patches = graph.convolve(graph.input, weight, bias, PATCH);
  const encoded = tower.encode(graph.reshape(patches, [(SIDE / PATCH) ** 2, WIDTH]));
  const weights = tower.read('head.attention.in_proj_weight');
  const biases = tower.read('head.attention.in_proj_bias');
  const part = (index: number): Linear => ({
    weight: third(weights, index),
    bias: third(biases, index),
  });
  const pooled = tower.attend(
    graph.constant({ ...tower.read('head.probe'), shape: [1, WIDTH] }),
    tower.normalise(encoded, 'post_layernorm'),
    [part(0), part(1), part(2), tower.linear('head.attention.out_proj')],
  );
  return graph.finish(tower.feedForward(pooled, 'head.layernorm', 'head.mlp'));
}

/** Apart from the text tower, so that neither file passes 100 MB: Android loads one through its heap. */
export function siglipWords(checkpoint: Checkpoint): Uint8Array {
  const graph = new Graph('int32', [TOKENS]);
  const table = checkpoint('text_model.embeddings.token_embedding.weight');
  return graph.finish(graph.lookUp(graph.input, table));
}

export function siglipText(checkpoint: Checkpoint): Uint8Array {
  const graph = new Graph('float32', [TOKENS, WIDTH]);
  const tower = new Tower(graph, checkpoint, 'text_model');
  const last = tower.normalise(tower.encode(graph.input, TOKENS - 1), 'final_layer_norm');
  return graph.finish(tower.project(last, tower.linear('head')));
}
