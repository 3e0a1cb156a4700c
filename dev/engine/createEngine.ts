import type { Engine } from '@preread/core/model';
import { createRuleEngine, type RuleEngineOptions } from './ruleEngine';
import { createServerEngine } from './serverEngine';

/** The model server when `modelUrl` (the value of MODEL_URL) is set, or else the rule engine. */
export function createEngine(
  modelUrl: string | undefined,
  getRuleOptions?: () => Partial<RuleEngineOptions>,
): Engine {
  return modelUrl ? createServerEngine(modelUrl) : createRuleEngine(getRuleOptions);
}
