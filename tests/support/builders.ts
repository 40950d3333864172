export * from '../../dev/builders';
