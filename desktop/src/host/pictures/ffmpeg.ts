import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { MAX_PIXELS } from '@keepsake/core/previews/limits';

const run = promisify(execFile);

const MAX_FRAME_BYTES = 256 * 1024 * 1024;
/** No playlist is among these, so a file cannot make ffmpeg open any other. */
const FORMATS =
  'concat,mov,matroska,avi,mpegts,mpeg,mpegvideo,asf,flv,ogg,dv,mxf,rm,' +
  'jpegxl_pipe,bmp_pipe,psd_pipe,j2k_pipe,exr_pipe,pbm_pipe,pgm_pipe,ppm_pipe';

/** Null if it is not installed. */
export async function ffmpegVersion(command: string): Promise<string | null> {
  const result = await run(command, ['-version'], { windowsHide: true }).catch(() => null);
  return result && (/version (\S+)/.exec(result.stdout)?.[1] ?? 'unknown');
}

/** The first frame, upright and with square pixels, as an uncompressed PNG. */
export async function firstFrame(
  command: string,
  url: string,
  signal: AbortSignal,
): Promise<Buffer> {
  const options = [
    ['-loglevel', 'error', '-threads', '1', '-max_pixels', String(MAX_PIXELS)],
    ['-protocol_whitelist', 'pipe,fd,http,tcp', '-format_whitelist', FORMATS],
    ['-f', 'concat', '-safe', '0', '-i', 'pipe:0'],
    ['-map', '0:V:0', '-frames:v', '1', '-vf', 'scale=iw*sar:ih', '-pix_fmt', 'rgb24'],
    ['-c:v', 'png', '-compression_level', '0', '-f', 'image2pipe', 'pipe:1'],
  ];
  const running = run(command, options.flat(), {
    encoding: 'buffer',
    maxBuffer: MAX_FRAME_BYTES,
    signal,
    killSignal: 'SIGKILL',
    windowsHide: true,
    env: { ...process.env, http_proxy: '', no_proxy: '*' },
  });
  // Other users of this computer can read a command's arguments, and the URL gives the video away.
  running.child.stdin!.on('error', () => undefined).end(`file '${url}'\n`);
  return (await running).stdout;
}
