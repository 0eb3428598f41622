import { basename } from 'node:path';
import { samples } from '../../../../testing/media.ts';

export interface Labelled {
  file: string;
  name: string;
  /** For a face, whose it is. */
  label: string;
  /** For a scene. These are model-labelled. */
  category: string;
}

export function labelled(group: 'scenes' | 'faces'): Labelled[] {
  return samples(group).map((sample) => ({
    ...(sample as unknown as Labelled),
    name: basename(sample.file),
  }));
}

/** The scenes by the word that should find them. */
export function sceneCategories(): Map<string, Labelled[]> {
  const categories = new Map<string, Labelled[]>();
  for (const scene of labelled('scenes').filter(({ category }) => category !== 'other'))
    categories.set(scene.category, [...(categories.get(scene.category) ?? []), scene]);
  return categories;
}

/** The share of faces that belong to their cluster's most common person. */
export function purity(clusters: string[][]): number {
  const majorities = clusters.map((labels) =>
    Math.max(...labels.map((label) => labels.filter((other) => other === label).length)),
  );
  return majorities.reduce((sum, count) => sum + count, 0) / clusters.flat().length;
}
