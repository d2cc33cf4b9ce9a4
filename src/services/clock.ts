export interface Clock {
  getNowMs(): number;
}
