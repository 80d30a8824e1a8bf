export default { title: '계산기' };
