export default 'image.png';
