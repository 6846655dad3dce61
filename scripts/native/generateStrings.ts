import { writeGeneratedFiles } from './generatedFiles';
import { createStringFiles } from './stringFiles';

writeGeneratedFiles(createStringFiles());
