import type { Estimate, Topic } from '@withmeals/contract';

export interface EstimateProvider {
  /** `signal` aborts when the client disconnects. The provider enforces its own timeout. */
  estimateMeal(description: string, signal: AbortSignal): Promise<Estimate>;
}

export interface TopicProvider {
  /** `conditionCode` is an ICD-10-CM code. The provider enforces its own timeout. */
  listTopics(conditionCode: string): Promise<Topic[]>;
}
