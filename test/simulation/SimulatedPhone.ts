import { dropRequest, dropResponse } from '../interceptors';
import { KillSwitch } from '../KillSwitch';
import { TestPhone } from '../TestPhone';
import type { SeededRandom } from './SeededRandom';

const FAULT_PERCENTAGE = 6;
const DELAY_PERCENTAGE = 10;

/** A phone whose requests and responses are lost or delayed, and which can be killed at any step. */
export class SimulatedPhone extends TestPhone {
  readonly killSwitch = new KillSwitch(this);

  private readonly delayedMessages: (() => void)[] = [];
  private isDelayEnabled = true;
  private onDelay = () => {};

  enableNetworkFaults(random: SeededRandom) {
    this.network.interceptor = async (request, forwardRequest) => {
      if (random.drawBoolean(FAULT_PERCENTAGE)) return dropRequest(request, forwardRequest);
      if (random.drawBoolean(FAULT_PERCENTAGE)) return dropResponse(request, forwardRequest);
      // Only jobs are delayed, since the simulation awaits each action of the user.
      const canDelay = !/entitlement$|image$/.test(request.url);
      if (canDelay && random.drawBoolean(DELAY_PERCENTAGE)) await this.delayMessage();
      const response = await forwardRequest();
      if (canDelay && random.drawBoolean(DELAY_PERCENTAGE)) await this.delayMessage();
      return response;
    };
  }

  deliverDelayedMessages() {
    for (const deliverMessage of this.delayedMessages.splice(0)) deliverMessage();
  }

  /** Runs the jobs until they are done or a message is delayed, which leaves them in mid-run. */
  async runJobsUntilDelay() {
    const delay = new Promise<void>((resolve) => (this.onDelay = resolve));
    this.deliverDelayedMessages();
    await Promise.race([delay, super.waitForJobs()]);
  }

  override waitForJobs() {
    return this.runWithoutDelays(() => super.waitForJobs());
  }

  override close() {
    return this.runWithoutDelays(() => super.close());
  }

  private async delayMessage() {
    if (!this.isDelayEnabled) return;
    this.onDelay();
    await new Promise<void>((resolve) => this.delayedMessages.push(resolve));
  }

  private async runWithoutDelays(run: () => Promise<void>) {
    this.isDelayEnabled = false;
    this.deliverDelayedMessages();
    await run();
    this.isDelayEnabled = true;
  }
}
