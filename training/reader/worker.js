import { parentPort, workerData } from 'node:worker_threads';
import { fitMember } from './fit.js';

parentPort.postMessage(fitMember(...workerData));
