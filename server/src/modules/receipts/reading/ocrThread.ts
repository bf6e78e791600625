import Piscina from 'piscina';
import {parseReceipt} from '../grammar/parseReceipt';
import {decodeImage} from '../../../integrations/ocr/decodeImage';
import {
  detectAxes,
  detectBoxes,
  findTextArea,
} from '../../../integrations/ocr/detectText';
import {loadModels, type Models} from '../../../integrations/ocr/models';
import {recognizeBox} from '../../../integrations/ocr/recognizeText';

let modelsPromise: Promise<Models> | undefined;

function bindModels<Arguments extends unknown[], Result>(
  task: (models: Models, ...taskArguments: Arguments) => Promise<Result>,
): (...taskArguments: Arguments) => Promise<Result> {
  return async (...taskArguments) => {
    modelsPromise ??= loadModels(Piscina.workerData.modelDirectory);
    return task(await modelsPromise, ...taskArguments);
  };
}

const tasks = {
  decodeImage,
  detectAxes: bindModels(detectAxes),
  findTextArea,
  detectBoxes: bindModels(detectBoxes),
  recognizeBox: bindModels(recognizeBox),
  parseReceipt,
};

type Tasks = typeof tasks;

export interface OcrTask {
  name: keyof Tasks;
  taskArguments: unknown[];
}

/** Calls one of this file's tasks on a thread of the pool. */
export type RunTask = <Name extends keyof Tasks>(
  name: Name,
  ...taskArguments: Parameters<Tasks[Name]>
) => Promise<Awaited<ReturnType<Tasks[Name]>>>;

export default function runOcrTask({name, taskArguments}: OcrTask): unknown {
  return Reflect.apply(tasks[name], undefined, taskArguments);
}
