export class Clock {
  now(): Date {
    return new Date();
  }

  /** A negative span gives a time in the past. */
  after(ms: number): Date {
    return new Date(this.now().getTime() + ms);
  }
}
