import { createColorFiles } from './colorFiles';
import { writeGeneratedFiles } from './generatedFiles';

writeGeneratedFiles(createColorFiles());
