import isEqual from 'lodash/isEqual';

import type { SourceState, SourceType } from '@/domain/triggers/source-state';
import type { TriggerParams } from '@/domain/triggers/trigger';
import type { SourceSupport } from '@/ports/trigger-source';
import type { Unsubscribe } from '@/ports/unsubscribe';

import type {
  SamplingOptions,
  SourcesModule,
} from '../../../modules/attune-device/src/sources-module';
import type { SourceAdapter } from './source-adapter';

const NO_SAMPLING: SamplingOptions = { intervalMs: 0, usesGps: false };

type Subscriber<Type extends SourceType> = {
  params: readonly TriggerParams<Type>[];
  listener: (state: SourceState<Type>) => void;
  lastState?: SourceState<Type>;
};

/** Shares one Kotlin source between the subscribers of its type. */
export class SourceChannel<Type extends SourceType> {
  private readonly subscribers = new Set<Subscriber<Type>>();
  /** Null while this JavaScript runtime has not started the Kotlin source. */
  private runningOptions: SamplingOptions | null = null;
  private readCount = 0;
  private latestRead: { index: number; state: SourceState<Type> } | null = null;

  constructor(
    private readonly type: Type,
    private readonly adapter: SourceAdapter<Type>,
    private readonly nativeModule: SourcesModule,
    private readonly getSupport: () => Promise<SourceSupport>,
  ) {}

  subscribe(
    params: Subscriber<Type>['params'],
    listener: Subscriber<Type>['listener'],
  ): Unsubscribe {
    const subscriber = { params, listener };
    this.subscribers.add(subscriber);
    void this.updateNativeSource();
    return () => {
      if (this.subscribers.delete(subscriber)) void this.updateNativeSource();
    };
  }

  /** Checks access too, and starts or stops the Kotlin source if that has changed. */
  readCurrentState(): Promise<SourceState<Type>> {
    return this.publishState(() => this.readStateWithAccessCheck());
  }

  async handleAccessChange(): Promise<void> {
    if (this.subscribers.size > 0) await this.readCurrentState();
  }

  async handleSignal(): Promise<void> {
    // A Kotlin source outlives the JavaScript runtime that started it.
    if (this.subscribers.size === 0) return this.stopNativeSource();
    if (this.runningOptions === null) return this.handleAccessChange();

    // The access check would delay every signal, so it only explains a missing answer.
    const state = await this.publishState(() => this.readState());
    if (state.status !== 'available') await this.handleAccessChange();
  }

  /** Reads can overlap; a result never replaces that of a read which started later. */
  private async publishState(read: () => Promise<SourceState<Type>>): Promise<SourceState<Type>> {
    const index = ++this.readCount;
    const state = await read();
    if (this.latestRead && this.latestRead.index > index) return this.latestRead.state;

    this.latestRead = { index, state };
    for (const subscriber of this.subscribers) {
      if (isEqual(subscriber.lastState, state)) continue;
      subscriber.lastState = state;
      subscriber.listener(state);
    }
    return state;
  }

  private async readStateWithAccessCheck(): Promise<SourceState<Type>> {
    const support = await this.getSupport();
    await this.applySupport(support);
    return support === 'ok' ? this.readState() : { status: support };
  }

  private async readState(): Promise<SourceState<Type>> {
    try {
      const snapshot = await this.nativeModule.readSnapshot(this.type);
      const result = await this.adapter.convertSnapshot(snapshot, this.listParams());
      if (result.refreshDelayMs !== undefined && this.runningOptions) {
        await this.nativeModule.scheduleRefresh(this.type, result.refreshDelayMs);
      }
      return result.state;
    } catch (error) {
      console.warn(`Reading source "${this.type}" failed`, error);
      return { status: 'noAnswer' };
    }
  }

  private async updateNativeSource(): Promise<void> {
    try {
      await this.applySupport(await this.getSupport());
    } catch (error) {
      console.warn(`Updating source "${this.type}" failed`, error);
    }
  }

  private async applySupport(support: SourceSupport): Promise<void> {
    if (support === 'ok' && this.subscribers.size > 0) await this.startNativeSource();
    else if (this.runningOptions) await this.stopNativeSource();
  }

  private async startNativeSource(): Promise<void> {
    const options = { ...NO_SAMPLING, ...this.adapter.getSamplingOptions?.(this.listParams()) };
    if (isEqual(options, this.runningOptions)) return;
    this.runningOptions = options;
    try {
      await this.nativeModule.startSource(this.type, options);
    } catch (error) {
      // The next `readCurrentState` retries.
      this.runningOptions = null;
      console.warn(`Starting source "${this.type}" failed`, error);
    }
  }

  private async stopNativeSource(): Promise<void> {
    this.runningOptions = null;
    // Releases message and notification text.
    this.latestRead = null;
    await this.nativeModule.stopSource(this.type);
  }

  private listParams(): TriggerParams<Type>[] {
    return [...this.subscribers].flatMap(({ params }) => params);
  }
}
