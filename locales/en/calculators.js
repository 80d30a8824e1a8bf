export default { title: 'Calculator' };
