import { players } from '../scenarios/players';
import { runScenarios } from './scenarios';

runScenarios(players);
