export interface Clock {
  getNow(): Date;
  /** The IANA name of the zone that the phone is in now. */
  getTimeZone(): string;
}
