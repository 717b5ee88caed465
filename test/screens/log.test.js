import { log } from '../scenarios/log';
import { runScenarios } from './scenarios';

runScenarios(log);
