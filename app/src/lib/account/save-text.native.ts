import { Share } from 'react-native';

/** Hands the text to the system's share sheet, so that no file of ours is left holding it. */
export async function saveText(name: string, text: string): Promise<void> {
  await Share.share({ title: name, message: text });
}
