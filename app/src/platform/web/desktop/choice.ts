import { create } from 'zustand';

export interface ChosenPath {
  /** An absolute path. */
  id: string;
  name: string;
}

export interface PathQuestion {
  kind: 'folder' | 'file';
  answer(chosen: ChosenPath | null): void;
}

export const usePathQuestion = create<PathQuestion | null>(() => null);

function ask(kind: PathQuestion['kind']): Promise<ChosenPath | null> {
  usePathQuestion.getState()?.answer(null);
  return new Promise((resolve) => {
    const answer = (chosen: ChosenPath | null) => {
      usePathQuestion.setState(null, true);
      resolve(chosen);
    };
    usePathQuestion.setState({ kind, answer }, true);
  });
}

/** A browser's own dialog never tells a path, so the window has one of its own. */
export const chooseDesktopFolder = (): Promise<ChosenPath | null> => ask('folder');
export const chooseDesktopFile = (): Promise<ChosenPath | null> => ask('file');
