interface Picked {
  id: string;
  name: string;
  canWatch: boolean;
}

/** A phone backs up its photo library, so nothing is picked or dropped there. */
export const canPick: boolean = false;

export async function pickFiles(): Promise<Picked | null> {
  return null;
}

export async function pickFolder(): Promise<Picked | null> {
  return null;
}

export function onDrop(
  _listener: (picked: Picked) => void,
  _onHover: (isOver: boolean) => void,
): () => void {
  return () => undefined;
}
