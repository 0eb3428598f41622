import { KeepsakeError } from '@keepsake/protocol';
import type { Conditions } from '../ports/device.ts';

/** The one rule for when the engine may move file content by itself, in the foreground or not. */
export class NetworkRule {
  wifiOnly = true;
  paused = false;
  private readonly conditions: Conditions;

  constructor(conditions: Conditions) {
    this.conditions = conditions;
  }

  /** Throws `offline`, `needs_wifi`, or `cancelled` while paused. It is asked before each request. */
  async check(): Promise<void> {
    if (this.paused) throw new KeepsakeError('cancelled');
    const network = await this.conditions.network();
    if (network === 'none') throw new KeepsakeError('offline');
    if (network === 'metered' && this.wifiOnly) throw new KeepsakeError('needs_wifi');
  }
}
