import { readdir, readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';

const IMAGE_EXTENSION_PATTERN = /\.(jpe?g|png)$/i;

export interface Sample {
  /** The image's path relative to the sample directory. */
  name: string;
  imagePath: string;
  reference: string;
}

/** Returns each JPEG and PNG under `directory`, with the text of the `.txt` file of the same name. */
export async function loadSamples(directory: string): Promise<Sample[]> {
  const fileNames = await readdir(directory, { recursive: true });
  const imageNames = fileNames
    .filter((name) => IMAGE_EXTENSION_PATTERN.test(name) && !basename(name).startsWith('.'))
    .sort();
  if (imageNames.length === 0) throw new Error(`${directory} contains no JPEG or PNG file`);

  const samples: Sample[] = [];
  for (const name of imageNames) {
    const expectedName = name.replace(IMAGE_EXTENSION_PATTERN, '.txt');
    const referenceName = fileNames.find(
      (fileName) => fileName.toLowerCase() === expectedName.toLowerCase(),
    );
    if (!referenceName) throw new Error(`${name} has no reference file ${expectedName}`);
    const reference = await readReference(join(directory, referenceName));
    samples.push({ name, imagePath: join(directory, name), reference });
  }
  return samples;
}

async function readReference(path: string): Promise<string> {
  const bytes = await readFile(path);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new Error(`${path} is not encoded as UTF-8`);
  }
}
