import { Directory, File, Paths } from "expo-file-system";
import { encodeWav } from "@/domain/audio/pcm";

export type WriteLoopFile = (samples: Int16Array, sampleRate: number) => File;

/** Each file gets a new name, because a player may still have the previous one open. */
export function createLoopFileWriter(): WriteLoopFile {
  let fileCount = 0;

  return (samples, sampleRate) => {
    const directory = new Directory(Paths.cache, "audio-loops");
    const mayHaveFilesOfEarlierLaunch = fileCount === 0 && directory.exists;
    if (mayHaveFilesOfEarlierLaunch) directory.delete();
    directory.create({ idempotent: true });

    fileCount += 1;
    const file = new File(directory, `${fileCount}.wav`);
    file.write(encodeWav(samples, sampleRate));
    return file;
  };
}
