import { KeepsakeError } from '@keepsake/protocol';
import type { Conditions } from '../ports/device.ts';

/** The one rule for when the engine may move file content by itself, in the foreground or not. */
export class NetworkRule {
  wifiOnly = true;
  private readonly conditions: Conditions;

  constructor(conditions: Conditions) {
    this.conditions = conditions;
  }

  /** Throws `offline` or `needs_wifi`. It is asked before each request. */
  async check(): Promise<void> {
    const network = await this.conditions.network();
    if (network === 'none') throw new KeepsakeError('offline');
    if (network === 'metered' && this.wifiOnly) throw new KeepsakeError('needs_wifi');
  }
}
