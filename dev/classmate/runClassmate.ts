console.log("classmate started");
setInterval(() => {}, 60_000);
