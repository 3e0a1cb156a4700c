export { createEngine } from './createEngine';
export { recordCalls } from './recordCalls';
export { createRuleEngine, type RuleEngineOptions } from './ruleEngine';
export { createServerEngine } from './serverEngine';
