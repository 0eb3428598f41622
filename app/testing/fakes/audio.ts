import { SharedObject, fakeExpoModule, onNewPhone } from '../native-modules';

/** Every audio player that has been made. */
export const audioPlayers: AudioPlayer[] = [];
onNewPhone(() => void audioPlayers.splice(0));

class AudioPlayer extends SharedObject {
  readonly uri: string | undefined;
  isLoaded = true;
  playing = false;
  currentTime = 0;

  constructor(source: { uri?: string } | null) {
    super();
    this.uri = source?.uri;
    audioPlayers.push(this);
  }

  play(): void {
    this.playing = true;
  }

  pause(): void {
    this.playing = false;
  }

  async seekTo(seconds: number): Promise<void> {
    this.currentTime = seconds;
  }

  release(): void {
    this.playing = false;
  }
}

fakeExpoModule('ExpoAudio', { AudioPlayer, AudioRecorder: class {} });
