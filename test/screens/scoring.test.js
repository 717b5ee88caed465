import { scoring } from '../scenarios/scoring';
import { runScenarios } from './scenarios';

runScenarios(scoring);
