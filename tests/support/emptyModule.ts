// Jest maps stylesheet imports here, because only Metro can compile them.
export {};
