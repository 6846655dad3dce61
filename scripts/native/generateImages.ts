import { writeAppImages } from './appImages';
import { writeWidgetImages } from './widgetImages';

void Promise.all([writeAppImages(), writeWidgetImages()]);
