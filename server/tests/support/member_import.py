HEADER = "email,name,company,plan,opening balance"


def build_csv(*rows, header=HEADER):
    return "\n".join([header, *rows]).encode()


def build_upload(content):
    return {"file": ("members.csv", content, "text/csv")}
