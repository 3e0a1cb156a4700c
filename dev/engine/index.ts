export { createEngine } from './createEngine';
export { recordCalls, type RecordedCall } from './recordCalls';
export { createRuleEngine, type RuleEngineOptions } from './ruleEngine';
export { createServerEngine } from './serverEngine';
